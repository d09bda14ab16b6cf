const HOUR_REMINDER_MINUTES = 60;
const DAY_REMINDER_MINUTES = 24 * 60;

function createHourPreset(icon, length) {
  return {icon, length, unit: 'hours', reminderMinutes: HOUR_REMINDER_MINUTES};
}

function createDayPreset(icon, length) {
  return {
    icon,
    length,
    unit: 'business_days',
    reminderMinutes: DAY_REMINDER_MINUTES,
  };
}

/**
 * The terms that follow a session, in their usual order. Lei 14.133, art. 165, sets
 * those of the appeal and the counter-arguments. Each tender sets the others.
 */
export const PRESETS = {
  adjustedProposal: createHourPreset('calculator-outline', 2),
  documents: createHourPreset('document-attach-outline', 2),
  sample: createDayPreset('cube-outline', 3),
  appeal: createDayPreset('hand-left-outline', 3),
  counterArguments: createDayPreset('chatbubbles-outline', 3),
  signing: createDayPreset('pencil-outline', 5),
};

/** The defaults of a task that has no preset. */
export const NO_PRESET = {
  length: 3,
  unit: 'business_days',
  reminderMinutes: HOUR_REMINDER_MINUTES,
};
