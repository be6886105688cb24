export const en = {
  names: {
    free: 'Free',
    pro: 'Pro',
    max: 'Max',
  },
};
