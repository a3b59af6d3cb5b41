// The package ships these types, but its export map hides them.
declare module 'vlq' {
  export function encode(values: number[]): string;
  export function decode(text: string): number[];
}
