export const seriesErrors = {
  opens_after_start: 'Sign-up must open before the session starts.',
  beyond_series_horizon: 'Choose a day in the next four weeks.',
  series_ended: 'This series has ended.',
};
