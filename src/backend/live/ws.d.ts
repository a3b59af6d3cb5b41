import 'ws';

// Public in ws, but missing from its type declarations.
declare module 'ws' {
  export const Sender: {
    frame(data: Buffer, options: {fin: boolean; opcode: number}): Buffer[];
  };
}
