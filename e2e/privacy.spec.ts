import { expect } from "@playwright/test";

import { test } from "./fixtures";
import { tourApp } from "./tour";

const PACK_REQUEST = /^GET http:\/\/127\.0\.0\.1:\d+\/packs\/(index\.json|[a-z]+-v\d+\.zip)$/;

test("a full tour requests only the app's own assets and packs", async ({ app, page, baseURL }) => {
  test.slow();
  const requests: string[] = [];
  page.context().on("request", (request) => requests.push(`${request.method()} ${request.url()}`));

  await tourApp(app);

  const isOwnAsset = (request: string) =>
    request.startsWith(`GET ${baseURL}/`) || request.startsWith(`GET blob:${baseURL}/`);
  expect(requests.filter((request) => !isOwnAsset(request) && !PACK_REQUEST.test(request))).toEqual([]);
  expect(requests.filter((request) => PACK_REQUEST.test(request))).not.toEqual([]);
});
