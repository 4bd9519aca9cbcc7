//! A 64-bit Bloom filter of word prefixes, which rejects most candidates of a multi-word query
//! without the cache misses of reading their terms.

use serde::{Deserialize, Serialize};

const MAX_PREFIX_BYTES: usize = 3;
/// 2³² divided by the golden ratio, for Fibonacci hashing. The routing data file depends on it.
const HASH_MULTIPLIER: u32 = 0x9E37_79B9;

#[derive(Clone, Copy, Debug, Default, Serialize, Deserialize)]
pub(crate) struct PrefixSignature(u64);

impl PrefixSignature {
    /// Sets one bit for each of the first `MAX_PREFIX_BYTES` prefixes of each word.
    pub fn from_words<'word>(words: impl Iterator<Item = &'word str>) -> Self {
        let mut bits = 0;
        for word in words {
            let mut hash = 0_u32;
            for byte in word.bytes().take(MAX_PREFIX_BYTES) {
                hash = (hash ^ u32::from(byte)).wrapping_mul(HASH_MULTIPLIER);
                bits |= 1 << (hash >> (u32::BITS - u64::BITS.ilog2()));
            }
        }
        Self(bits)
    }

    /// False only if some word of `query` is not a prefix of any word of `self`.
    pub fn may_match(self, query: Self) -> bool {
        self.0 & query.0 == query.0
    }
}
