/** The older way, and the only one on a page without HTTPS. */
function copyByCommand(text) {
  let isFilled = false;
  function fill(event) {
    event.preventDefault();
    event.clipboardData.setData('text/plain', text);
    isFilled = true;
  }
  document.addEventListener('copy', fill);
  const isAllowed = document.execCommand('copy');
  document.removeEventListener('copy', fill);
  return isAllowed && isFilled;
}

/** Not expo-clipboard, which reports success when the browser has refused. */
export async function writeClipboard(text) {
  try {
    await navigator.clipboard.writeText(text);
    return true;
  } catch {
    return copyByCommand(text);
  }
}
