const http = require("node:http");
const path = require("node:path");
const serveStatic = require("serve-static");

const port = Number(process.argv[2] ?? 8090);
const serve = serveStatic(path.join(__dirname, "../dist"));

http
  .createServer((request, response) =>
    serve(request, response, () => response.writeHead(404).end()),
  )
  .listen(port, "127.0.0.1", () => console.log(`http://127.0.0.1:${port}`));
