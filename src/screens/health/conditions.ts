/** The most serious first. */
export const PROBLEM_CONDITIONS = ['unrepairable', 'unavailable', 'underReplicated'] as const;

export type ProblemCondition = (typeof PROBLEM_CONDITIONS)[number];

export const CONDITION_STYLES = {
  unrepairable: {
    tone: 'danger',
    labelKey: 'health.condition.unrepairable',
    statusKey: 'health.status.unrepairable',
  },
  unavailable: {
    tone: 'neutral',
    labelKey: 'health.condition.unavailable',
    statusKey: 'health.status.unavailable',
  },
  underReplicated: {
    tone: 'warning',
    labelKey: 'health.condition.underReplicated',
    statusKey: 'health.status.underReplicated',
  },
} as const;
