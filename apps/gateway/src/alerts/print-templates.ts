import { submissions } from './submissions';

const [pdfHandle = 'SAMPLE_PDF_HANDLE'] = process.argv.slice(2);
for (const submission of submissions(pdfHandle)) console.log(JSON.stringify(submission));
