/** Returns `FileService.save`, which answers as `saveOutcome` says. */
export function createFakeSaveDialog(device) {
  return async function saveFile(file) {
    const {saveOutcome, savedFiles} = device.getState();
    if (saveOutcome === 'failure') {
      throw new Error(`Could not save ${file.name}: no space left`);
    }
    if (saveOutcome === 'success') {
      device.setState({savedFiles: [...savedFiles, file]});
    }
    return saveOutcome === 'success';
  };
}
