export const HOLDING_A_CODE = ['toTell', 'told'];

/** The stages that each of the specification's statuses covers. */
export const STAGES_OF = {
  waiting: ['waiting'],
  invited: [...HOLDING_A_CODE, 'expired', 'joined'],
  rejected: ['rejected'],
};

export const statusOf = ({ stage }) =>
  STAGES_OF.invited.includes(stage) ? 'invited' : stage;
