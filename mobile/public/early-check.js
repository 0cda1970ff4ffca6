// Checks an invite link's code while the app's script is still on its way.
{
  const [, code] =
    /^\/app\/invite\/(\w{8})$/.exec(window.location.pathname) ?? [];
  window.earlyCheck = code && {
    code,
    response: fetch('/invites/check', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ code }),
    }).catch(() => null),
  };
}
