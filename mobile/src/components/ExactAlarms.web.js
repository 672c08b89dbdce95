export const ExactAlarmQuestion = () => null;
export const ExactAlarmRow = () => null;
