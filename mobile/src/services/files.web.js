export async function openFile(uri) {
  const part = await (await fetch(uri)).blob();
  return { part, size: part.size };
}

/** An <img> would quietly show the first half of a cut-off file. This refuses it. */
export async function requireWholePicture({ file }) {
  (await createImageBitmap(file)).close();
}
