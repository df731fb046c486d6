// What Metro gives for these files in the browser build: the address that each is served from.

declare module '*.wasm' {
  const url: string;
  export default url;
}

declare module '*.woff2' {
  const url: string;
  export default url;
}

declare module '*.css';
