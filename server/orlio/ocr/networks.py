"""The PP-OCRv4 networks, on ONNX Runtime.

The `rapidocr-onnxruntime` wheel supplies the weights. Its Python code is not imported: it loads
an OpenCV build that needs libGL, and it does not return the per-character probabilities that
the price parser uses.
"""

from importlib.metadata import distribution

import numpy as np
import onnxruntime
from numpy.typing import NDArray
from PIL import Image

FloatArray = NDArray[np.float32]

LINE_HEIGHT_PIXELS = 48
DETECTOR_STRIDE_PIXELS = 32
RECOGNIZER_STRIDE_PIXELS = 8


class TextNetworks:
    """The text detector and the line recognizer. Safe to share between threads."""

    def __init__(self) -> None:
        self._detector = _load_session("ch_PP-OCRv4_det_infer.onnx")
        self._recognizer = _load_session("ch_PP-OCRv4_rec_infer.onnx")
        dictionary = self._recognizer.get_modelmeta().custom_metadata_map["character"]
        # PP-OCR's output classes are the CTC blank, the dictionary, then the space.
        self.symbols: list[str] = ["", *dictionary.splitlines(), " "]

    def predict_text_map(self, image: Image.Image) -> FloatArray:
        """Return each pixel's text probability; both sides of `image` are stride multiples."""
        output = self._detector.run(None, {"x": _convert_to_tensor(image)})[0]
        return np.asarray(output[0, 0])

    def predict_symbols(self, line_image: Image.Image) -> FloatArray:
        """Return one row of probabilities over `symbols` for each stride of `line_image`."""
        output = self._recognizer.run(None, {"x": _convert_to_tensor(line_image)})[0]
        return np.asarray(output[0])


def _load_session(file_name: str) -> onnxruntime.InferenceSession:
    model_path = distribution("rapidocr-onnxruntime").locate_file(
        f"rapidocr_onnxruntime/models/{file_name}"
    )
    options = onnxruntime.SessionOptions()
    # One thread per scan leaves the other cores to the API's other routes.
    options.intra_op_num_threads = 1
    # Input shapes vary with every scan, so a memory plan for each shape would never be reused.
    options.enable_mem_pattern = False
    return onnxruntime.InferenceSession(
        str(model_path), options, providers=["CPUExecutionProvider"]
    )


def _convert_to_tensor(image: Image.Image) -> FloatArray:
    """Convert an RGB `image` to a batch of one, in BGR order, with values from -1 to 1."""
    channels = np.asarray(image, dtype=np.float32).transpose(2, 0, 1)[::-1]
    return channels[np.newaxis] / np.float32(127.5) - np.float32(1)
