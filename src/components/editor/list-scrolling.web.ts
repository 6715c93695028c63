/** In a browser the list's own scroll gesture cancels a drag, and the page scrolls without it. */
export const LIST_SCROLLING = { enabled: false };
