import { once } from "node:events";
import { createServer } from "node:http";
import serveStatic from "serve-static";
import { findHostErrors } from "./clipHost";
import { measureClips, MEDIA_DIRECTORY } from "./clipManifest";

const PATHS = Object.keys(measureClips());
const [FIRST_PATH] = PATHS;

let server;
afterEach(() => {
  server.closeAllConnections();
  server.close();
});

async function startServer(handleRequest) {
  server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  return `http://127.0.0.1:${server.address().port}/`;
}

test("a static host of media/ passes", async () => {
  const baseUrl = await startServer(serveStatic(MEDIA_DIRECTORY));
  expect(await findHostErrors(baseUrl, MEDIA_DIRECTORY, PATHS)).toEqual([]);
});

test.each([
  [
    "status is 404, expected 200",
    (_request, response) => response.writeHead(404).end(),
  ],
  [
    "content differs from the local file",
    (_request, response) => response.end("<!doctype html>"),
  ],
  [
    "Content-Type is text/plain, expected video/mp4",
    serveStatic(MEDIA_DIRECTORY, {
      setHeaders: (response) =>
        response.setHeader("Content-Type", "text/plain"),
    }),
  ],
  [
    "status of a range request is 200, expected 206",
    serveStatic(MEDIA_DIRECTORY, { acceptRanges: false }),
  ],
])("a host fails when its %s", async (expectedError, handleRequest) => {
  const baseUrl = await startServer(handleRequest);
  expect(await findHostErrors(baseUrl, MEDIA_DIRECTORY, [FIRST_PATH])).toEqual([
    `${FIRST_PATH}: ${expectedError}`,
  ]);
});
