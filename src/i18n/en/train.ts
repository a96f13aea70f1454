export const train = {
  closeWeek: { title: 'Close my week' },
} as const;
