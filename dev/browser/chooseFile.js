/** Opens the browser's file chooser. Resolves to { name, mimeType, content }, or null on cancel. */
export async function chooseFile({ mimeTypes = ['*/*'] }) {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.includes('*/*') ? '' : mimeTypes.join(',');
  const file = await new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
  if (file === null) {
    return null;
  }
  const content = new Uint8Array(await file.arrayBuffer());
  return { name: file.name, mimeType: file.type || null, content };
}
