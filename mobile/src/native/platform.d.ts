// Metro resolves './platform' to platform.android.ts or platform.ios.ts, so that neither bundle
// imports a library that is linked only on the other platform. Both export the same names.
export * from './platform.android';
