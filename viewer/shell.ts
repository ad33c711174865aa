// What the later script borrows from the page. The build points its imports of this file, and of
// Preact, at the page's own copy, so that both draw into one tree.

export { Fragment } from 'preact';
export { useEffect, useId, useLayoutEffect, useMemo, useRef, useState } from 'preact/hooks';
export { jsx, jsxs } from 'preact/jsx-runtime';
export { Details, Price, ProductSearch, Progress, ShopLink } from './components/GiftParts';
export { Icon } from './components/Icon';
export { usePageTexts } from './texts';
