export const propertyOptions = ({ properties }) =>
  [...properties.values()].map(({ id, name }) => ({ value: id, label: name }));
