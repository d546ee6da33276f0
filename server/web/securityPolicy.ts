/** Helmet's `contentSecurityPolicy.directives` for the web app. They replace Helmet's defaults, or lie over them. */
export const webAppSecurityPolicy: Record<string, string[] | null> = {
  defaultSrc: ["'self'"],
  // The signature pad runs on Skia's WebAssembly build.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // react-native-web writes its style sheet at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  fontSrc: ["'self'", 'data:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  workerSrc: ["'self'"],
  manifestSrc: ["'self'"],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
  // It would break a server tried over plain HTTP on an office network.
  upgradeInsecureRequests: null,
};
