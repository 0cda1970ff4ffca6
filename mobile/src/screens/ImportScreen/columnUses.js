export const USE_NAMES = {
  email: 'Email',
  name: 'Name',
  firstName: 'First name',
  lastName: 'Last name',
  handle: 'Handle',
  about: 'About',
  status: 'Status',
  skip: 'Left out',
};

/** What a column takes from the others when it is given a use. */
const DISPLACED = {
  email: ['email'],
  name: ['name', 'firstName', 'lastName'],
  firstName: ['firstName'],
  lastName: ['lastName'],
  handle: ['handle'],
};

const OTHER_HALF = { firstName: 'lastName', lastName: 'firstName' };

/** Gives a column its use. A whole name would hide a half, so it becomes the other half. */
export function withUse(columns, chosenPlace, use) {
  const others = columns.filter((_, place) => place !== chosenPlace);
  return columns.map((other, place) => {
    if (place === chosenPlace) return use;
    if (other === 'name' && OTHER_HALF[use])
      return others.includes(OTHER_HALF[use]) ? 'skip' : OTHER_HALF[use];
    return DISPLACED[use]?.includes(other) ? 'skip' : other;
  });
}
