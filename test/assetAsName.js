const {basename} = require('node:path')

// An asset becomes its file name, so a test can tell which sound was played.
module.exports = {process: (_, path) => ({code: `module.exports = ${JSON.stringify(basename(path))}`})}
