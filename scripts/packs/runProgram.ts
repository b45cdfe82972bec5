import { execFile } from "node:child_process";

const DEBIAN_PACKAGES = {
  pico2wave: "libttspico-utils",
  "espeak-ng": "espeak-ng",
  mbrola: "mbrola",
  sox: "sox and libsox-fmt-mp3",
};

const TIMEOUT_MS = 60_000;
const MAX_OUTPUT_BYTES = 100_000_000;

export type Program = keyof typeof DEBIAN_PACKAGES;

/** Writes `input` to the standard input of `program` and resolves to its standard output. */
export function runProgram(program: Program, args: string[], input: string | Uint8Array = ""): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const options = { encoding: "buffer", timeout: TIMEOUT_MS, maxBuffer: MAX_OUTPUT_BYTES, env: process.env } as const;
    const child = execFile(program, args, options, (error, stdout) => {
      if (!error) resolve(stdout);
      else if (error.code !== "ENOENT") reject(error);
      else reject(new Error(`${program} is not on PATH. On Debian, install ${DEBIAN_PACKAGES[program]}.`));
    });
    // A program that exits early closes the pipe; the callback above reports its exit status.
    child.stdin?.on("error", () => undefined).end(input);
  });
}
