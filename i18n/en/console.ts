export const text = {
  menu: 'Committee menu',
};

export const errors = {};
