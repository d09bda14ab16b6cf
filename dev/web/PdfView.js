import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

const PAGE_GAP = 8;
const A4_ASPECT_RATIO = 297 / 210;
const RENDER_SCALE = 2;
const RENDERED_NEIGHBOR_COUNT = 2;
const CANVAS_STYLE = {width: '100%', height: '100%', objectFit: 'contain'};

async function loadPdf(uri) {
  // Importing the worker module makes PDF.js parse on the main thread.
  await import('pdfjs-dist/build/pdf.worker.min.mjs');
  const {getDocument} = await import('pdfjs-dist/build/pdf.mjs');
  const response = await fetch(uri);
  return getDocument({data: await response.arrayBuffer()}).promise;
}

async function drawPage(pdf, pageNumber, canvas) {
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({scale: RENDER_SCALE});
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({canvasContext: canvas.getContext('2d'), viewport}).promise;
  canvas.dataset.testid = `pdf-page-${pageNumber}`;
}

function PdfPage({pdf, pageNumber}) {
  const canvasRef = useRef(null);
  useEffect(() => {
    drawPage(pdf, pageNumber, canvasRef.current);
  }, [pdf, pageNumber]);
  return <canvas ref={canvasRef} style={CANVAS_STYLE} />;
}

/** @param {import('../../src/services/ServicesContext').PdfViewProps} props */
export function PdfView({uri, page = 1, onLoad, onPageChange, onError, style}) {
  const scrollRef = useRef(null);
  const [pdf, setPdf] = useState(null);
  const [layout, setLayout] = useState({width: 0, height: 0});
  const [currentPage, setCurrentPage] = useState(1);
  const pageCount = pdf?.numPages ?? 0;
  const pageHeight = Math.round(layout.width * A4_ASPECT_RATIO) + PAGE_GAP;

  const handleLoad = useEffectEvent(loadedPdf => {
    setPdf(loadedPdf);
    onLoad?.(loadedPdf.numPages);
  });
  const handleError = useEffectEvent(error => onError?.(error));

  useEffect(() => {
    loadPdf(uri).then(
      loadedPdf => handleLoad(loadedPdf),
      error => handleError(error),
    );
  }, [uri]);

  useEffect(() => {
    scrollRef.current.scrollTo({y: (page - 1) * pageHeight, animated: false});
  }, [pdf, page, pageHeight]);

  function handleScroll({nativeEvent}) {
    const pageIndex = Math.round(nativeEvent.contentOffset.y / pageHeight);
    const visiblePage = Math.min(pageIndex + 1, pageCount);
    if (visiblePage !== currentPage) {
      setCurrentPage(visiblePage);
      onPageChange?.(visiblePage, pageCount);
    }
  }

  const pageNumbers = Array.from({length: pageCount}, (_, index) => index + 1);
  // The padding lets the last page scroll to the top.
  const paddingBottom = Math.max(layout.height - pageHeight, 0);

  return (
    <ScrollView
      ref={scrollRef}
      style={[styles.container, style]}
      contentContainerStyle={{paddingBottom}}
      scrollEventThrottle={100}
      onLayout={event => setLayout(event.nativeEvent.layout)}
      onScroll={handleScroll}>
      {pageNumbers.map(pageNumber => (
        <View key={pageNumber} style={[styles.page, {height: pageHeight}]}>
          {Math.abs(pageNumber - currentPage) <= RENDERED_NEIGHBOR_COUNT && (
            <PdfPage pdf={pdf} pageNumber={pageNumber} />
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  page: {paddingBottom: PAGE_GAP},
});
