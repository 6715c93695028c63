/** Extra props for the layer list. Phones need none. */
export const LIST_SCROLLING = {};
