import {StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;

/** @param {import('./ServicesContext').PdfViewProps} props */
export function PdfView({uri, page = 1, onLoad, onPageChange, onError, style}) {
  return (
    <Pdf
      source={{uri}}
      page={page}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      onLoadComplete={pageCount => onLoad?.(pageCount)}
      onPageChanged={onPageChange}
      onError={onError}
      style={[styles.pdf, style]}
    />
  );
}

const styles = StyleSheet.create({
  pdf: {flex: 1},
});
