export default ({ name }) => (name === 'crash' ? process.exit(1) : { result: process.pid });
