export const screens = [];

export const tabs = {};
