declare module '@env' {
  export const DEV_HOST: string | undefined;
}
