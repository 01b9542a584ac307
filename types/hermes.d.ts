/** Built into Hermes. Declared here because the DOM typings are left out of the app's sources. */
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
