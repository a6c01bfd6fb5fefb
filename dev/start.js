// Plain JavaScript, so that a Node too old for the rest still prints its message.
const REQUIRED_NODE_VERSION = 24;

if (parseInt(process.versions.node, 10) < REQUIRED_NODE_VERSION) {
  console.error(
    `Houselights needs Node ${REQUIRED_NODE_VERSION} or later, but this is Node ${process.versions.node}.`,
  );
  process.exit(1);
}

require('tsx/cjs');
require('./main.ts');
