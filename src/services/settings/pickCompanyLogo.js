// Sharp in a report's 140 px header, and far below Android's 2 MB limit for one stored value.
const MAX_LOGO_SIZE_PX = 420;

/** Lets the user pick an image, and returns it as a PNG data URI, or null if cancelled. */
export async function pickCompanyLogo({ pickers, images, files }) {
  const pickedImage = await pickers.pickImage();
  if (!pickedImage) {
    return null;
  }
  const logo = await images.resizeImage(pickedImage.uri, {
    maxSizePx: MAX_LOGO_SIZE_PX,
    format: 'png',
  });
  return `data:image/png;base64,${await files.readBase64(logo.uri)}`;
}
