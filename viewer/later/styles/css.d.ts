/** The build hands a style sheet over as its text, which the page's policy allows by hash. */
declare module '*/styles/index.css' {
  const text: string;
  export default text;
}
