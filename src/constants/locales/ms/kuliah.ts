export const kuliah = {};
