export const guidesErrors = {
  guide_empty: 'Add an entrance pin, notes or a court map first.',
};
