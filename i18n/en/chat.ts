export const text = { photo: 'Photo' };

export const errors = {};
