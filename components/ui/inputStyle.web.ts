// The frame around the input shows the focus.
export const inputStyle = { fieldSizing: 'content', outlineStyle: 'none' };
