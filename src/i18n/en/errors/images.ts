export const imageErrors = {
  image_unreadable: "That file isn't a picture Arba can read. Choose a JPEG, PNG or WebP.",
  image_too_large: 'That picture is over %{limitMegabytes} MB. Choose a smaller one.',
  image_too_many_pixels:
    'That picture is over %{limitMegapixels} megapixels. Choose a smaller one.',
};
