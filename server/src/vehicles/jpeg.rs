//! Checks that an upload is a JPEG within the limits, and removes its metadata without re-encoding.

use zune_jpeg::JpegDecoder;
use zune_jpeg::zune_core::bytestream::ZCursor;
use zune_jpeg::zune_core::options::DecoderOptions;

const MAX_SIDE_PIXELS: usize = 1600;

const MARKER_PREFIX: u8 = 0xFF;
const START_OF_IMAGE: [u8; 2] = [MARKER_PREFIX, 0xD8];
const END_OF_IMAGE: u8 = 0xD9;
const START_OF_SCAN: u8 = 0xDA;

#[derive(Debug, thiserror::Error)]
pub enum JpegError {
    #[error("photo is not a complete JPEG image")]
    Malformed,
    #[error("photo is {0} x {1} pixels, expected at most {MAX_SIDE_PIXELS} on each side")]
    TooManyPixels(usize, usize),
}

pub fn sanitize_jpeg(upload: &[u8]) -> Result<Vec<u8>, JpegError> {
    let jpeg = strip_metadata(upload).ok_or(JpegError::Malformed)?;
    let options = DecoderOptions::default().set_strict_mode(true);
    let mut decoder = JpegDecoder::new_with_options(ZCursor::new(&jpeg), options);

    decoder.decode_headers().map_err(|_| JpegError::Malformed)?;
    let (width, height) = decoder.dimensions().ok_or(JpegError::Malformed)?;
    if width.max(height) > MAX_SIDE_PIXELS {
        return Err(JpegError::TooManyPixels(width, height));
    }
    decoder.decode().map_err(|_| JpegError::Malformed)?;
    Ok(jpeg)
}

/// Copies the segments that affect the picture, up to the end-of-image marker.
/// Returns `None` if the segment structure is invalid or truncated.
fn strip_metadata(upload: &[u8]) -> Option<Vec<u8>> {
    let mut remaining = upload.strip_prefix(&START_OF_IMAGE)?;
    let mut output = START_OF_IMAGE.to_vec();
    loop {
        match *remaining {
            // Any marker may be preceded by fill bytes.
            [MARKER_PREFIX, MARKER_PREFIX, ..] => remaining = &remaining[1..],
            [MARKER_PREFIX, END_OF_IMAGE, ..] => {
                output.extend([MARKER_PREFIX, END_OF_IMAGE]);
                return Some(output);
            }
            [MARKER_PREFIX, marker, length_high, length_low, ..] => {
                let mut length = 2 + usize::from(u16::from_be_bytes([length_high, length_low]));
                if marker == START_OF_SCAN {
                    length += measure_scan_length(remaining.get(length..)?)?;
                }
                let (segment, rest) = remaining.split_at_checked(length)?;
                if !is_metadata(marker, segment.get(4..)?) {
                    output.extend(segment);
                }
                remaining = rest;
            }
            _ => return None,
        }
    }
}

/// Entropy-coded data ends at the first marker that is neither a stuffed zero nor a restart.
fn measure_scan_length(data: &[u8]) -> Option<usize> {
    data.windows(2)
        .position(|pair| pair[0] == MARKER_PREFIX && !matches!(pair[1], 0x00 | 0xD0..=0xD7))
}

/// Application segments and comments are metadata, except those that define the colours.
fn is_metadata(marker: u8, payload: &[u8]) -> bool {
    let defines_colours = match marker {
        0xE0 => payload.starts_with(b"JFIF\0"),
        0xE2 => payload.starts_with(b"ICC_PROFILE\0"),
        0xEE => payload.starts_with(b"Adobe"),
        _ => false,
    };
    matches!(marker, 0xE0..=0xEF | 0xFE) && !defines_colours
}
