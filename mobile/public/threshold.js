// Offers a way on if the app's script fails, since a home-screen app has no reload button.
{
  const PATIENCE_MS = 10000;

  const offerRetry = () => {
    // The app removes it on opening.
    const stalled = document.getElementById('stalled');
    if (!stalled) return;
    stalled.hidden = false;
    stalled.querySelector('button').onclick = () => window.location.reload();
  };

  window.addEventListener('error', offerRetry, true);
  setTimeout(offerRetry, PATIENCE_MS);
}
