import DocumentLoader from './DocumentLoader';
import FileViewer from './FileViewer';

export default function DocumentViewerScreen({route}) {
  return (
    <DocumentLoader documentId={route.params.documentId}>
      {document => (
        <FileViewer
          key={document.file_key}
          storedFile={document}
          title={document.title}
        />
      )}
    </DocumentLoader>
  );
}
