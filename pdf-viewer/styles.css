@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-text-size-adjust: none;
}

#viewer-container {
  position: absolute;
  inset: 0;
  overflow: auto;
  touch-action: pan-x pan-y;
}

.pdfViewer.removePageBorders .page {
  margin: 0 auto 8px;
}

/* Keeps the rendered text black under a highlight. */
.textLayer {
  mix-blend-mode: multiply;
}

.textLayer .highlight {
  --highlight-bg-color: rgb(255 184 31 / 0.35);
  --highlight-selected-bg-color: rgb(255 122 0 / 0.5);
  border-radius: 2px;
}

/* External links are disabled, and pdf.js gives them an empty href. */
.annotationLayer .linkAnnotation > a[href=''] {
  display: none;
}
