declare const process: { env: { EXPO_PUBLIC_SERVER_URL?: string } };

declare module '*.css';

declare module '*.pmtiles' {
  const asset: number;
  export default asset;
}

declare module '*.png' {
  const asset: number;
  export default asset;
}
