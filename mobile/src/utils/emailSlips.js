const PROVIDERS = [
  'gmail',
  'googlemail',
  'icloud',
  'hotmail',
  'outlook',
  'yahoo',
];
/** Real, though one letter from a provider. */
const LOOKALIKES = ['mail', 'email', 'ymail', 'cloud'];

/** True if one letter is added, dropped or changed, or two are swapped. */
function isSlipOf(meant, typed) {
  if (typed === meant) return false;
  let same = 0;
  while (typed[same] === meant[same]) same += 1;
  const [right, wrong] = [meant.slice(same), typed.slice(same)];
  return (
    wrong.slice(1) === right ||
    wrong === right.slice(1) ||
    wrong.slice(1) === right.slice(1) ||
    wrong === right.charAt(1) + right.charAt(0) + right.slice(2)
  );
}

/** The address that she probably meant, if its domain looks mistyped. */
export function likelierEmail(typed) {
  const [, mailbox, domain] = /^(\S+)@(\w+\.[\w.]+)$/.exec(typed.trim()) ?? [];
  if (!domain) return undefined;
  const [name, ending] = domain.toLowerCase().split(/\.(.+)/);
  const provider =
    !LOOKALIKES.includes(name) &&
    PROVIDERS.find((known) => isSlipOf(known, name));
  // Elsewhere two letters, as in .co, are a country's.
  const meansCom =
    isSlipOf('com', ending) &&
    (ending.length > 2 || PROVIDERS.includes(provider || name));
  if (!provider && !meansCom) return undefined;
  return `${mailbox}@${provider || name}.${meansCom ? 'com' : ending}`;
}
