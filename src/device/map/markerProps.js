// Both maps take a marker as `{ key, lat, lng, label, count, appearances, isNew, isSelected }`.

export const testIdOf = ({ count, appearances }) =>
  `marker-${count === 1 ? appearances[0] : 'group'}`

// For `memo`. A marker's key stands for its picture, so the rest is all that can differ.
export const isSameMarker = (before, after) =>
  ['lat', 'lng', 'label', 'onPress'].every(name => before[name] === after[name])
