declare module '*.mp3' {
  const source: string;
  export default source;
}
