// Expo serves and exports only a public folder that lies inside its project.
const fs = require("node:fs");
const path = require("node:path");

const media = path.join(__dirname, "../../media");
const published = path.join(__dirname, "../public/clips");

fs.rmSync(published, { recursive: true, force: true });
if (fs.existsSync(media)) fs.cpSync(media, published, { recursive: true });
