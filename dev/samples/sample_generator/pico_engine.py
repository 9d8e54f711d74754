"""Calls Pico's C API, which py-nanotts exports. Its own `speak` strips the phoneme markup."""

import ctypes
from ctypes import byref, c_int16, c_void_p, create_string_buffer
from importlib.util import find_spec
from pathlib import Path

ENGINE_MEMORY_BYTES = 2_500_000
OUTPUT_BUFFER_BYTES = 4096
RESOURCE_NAME_BYTES = 200
STATUS_BUSY = 201
VOICE_NAME = b"voice"


def _check_status(status: int) -> int:
    if status < 0:
        raise RuntimeError(f"Pico returned the error status {status}")
    return status


def synthesize_markup(markup: str, locale: str) -> bytes:
    """Return 16 kHz mono s16le speech. Markup can name files, so pass only the project's text."""
    module = find_spec("py_nanotts._nanotts")
    if module is None or module.origin is None:
        raise ModuleNotFoundError("py-nanotts is missing: install the Poetry group `samples`")
    pico = ctypes.CDLL(module.origin)
    # All of the engine's state lives in this buffer, so each call starts from the same state.
    memory = create_string_buffer(ENGINE_MEMORY_BYTES)
    system, engine = c_void_p(), c_void_p()
    _check_status(pico.pico_initialize(memory, ENGINE_MEMORY_BYTES, byref(system)))
    try:
        _check_status(pico.pico_createVoiceDefinition(system, VOICE_NAME))
        for path in sorted(Path(module.origin).parent.glob(f"lang/{locale}_*.bin")):
            resource, name = c_void_p(), create_string_buffer(RESOURCE_NAME_BYTES)
            _check_status(pico.pico_loadResource(system, bytes(path), byref(resource)))
            _check_status(pico.pico_getResourceName(system, resource, name))
            _check_status(pico.pico_addResourceToVoiceDefinition(system, VOICE_NAME, name))
        _check_status(pico.pico_newEngine(system, VOICE_NAME, byref(engine)))
        # The null byte makes the engine speak the last sentence.
        return _run_engine(pico, engine, markup.encode() + b"\0")
    finally:
        pico.pico_terminate(byref(system))


def _run_engine(pico: ctypes.CDLL, engine: c_void_p, text: bytes) -> bytes:
    pcm = bytearray()
    output = create_string_buffer(OUTPUT_BUFFER_BYTES)
    byte_count, data_type = c_int16(), c_int16()
    while text:
        _check_status(pico.pico_putTextUtf8(engine, text, len(text), byref(byte_count)))
        text = text[byte_count.value :]
        status = STATUS_BUSY
        while status == STATUS_BUSY:
            status = _check_status(
                pico.pico_getData(engine, output, len(output), byref(byte_count), byref(data_type))
            )
            pcm += ctypes.string_at(output, byte_count.value)
    return bytes(pcm)
