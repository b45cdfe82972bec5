import { runProgram } from "../runProgram";

afterEach(() => jest.restoreAllMocks());

it("names a missing program and its package", async () => {
  jest.replaceProperty(process, "env", { PATH: __dirname });

  await expect(runProgram("pico2wave", [])).rejects.toThrow(
    "pico2wave is not on PATH. On Debian, install libttspico-utils.",
  );
});
