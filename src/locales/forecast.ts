export const forecastStrings = {
  forecast: {
    runsOut: (time: string): string => `Paper runs out around ${time}`,
    around: (time: string): string => `Around ${time} at this pace`,
    advice: 'At the recent pace, that’s before the event ends. Have a new roll ready.',
  },
  crash: {
    title: 'The booth software keeps closing',
    advice: 'It was reopened 3 times and closed again. Try Start, or Restart the PC.',
  },
};
