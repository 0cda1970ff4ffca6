export const HOLDING_A_CODE = ['toTell', 'told'];

export const holdsCode = ({ stage }) => HOLDING_A_CODE.includes(stage);

export const inStages = (entries, ...stages) =>
  entries.filter(({ stage }) => stages.includes(stage));

export const idsOf = (entries) => entries.map(({ id }) => id);
