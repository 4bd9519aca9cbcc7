use lettre::Address;

use crate::problem::{ApiResult, FieldErrorCode, Problem};

/// Trims and lower-cases `text`, and checks that it is a plain ASCII address with a domain name.
pub fn parse_email_address(text: &str) -> ApiResult<Address> {
    let text = text.trim().to_ascii_lowercase();
    // Quoted local parts and IP literals would give one mailbox several spellings.
    let is_plain = text
        .chars()
        .all(|c| c.is_ascii_graphic() && !matches!(c, '"' | '[' | ':'));
    text.parse::<Address>()
        .ok()
        .filter(|address| is_plain && address.domain().contains('.'))
        .ok_or_else(|| {
            let message = "email must be an address such as name@example.com";
            Problem::invalid_field("email", FieldErrorCode::InvalidFormat, message)
        })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn normalises_case_and_whitespace() {
        let address = parse_email_address("  Ayse.YILMAZ@Example.com\n").unwrap();

        assert_eq!(address.to_string(), "ayse.yilmaz@example.com");
    }

    #[test]
    fn rejects_malformed_addresses() {
        for text in [
            "",
            "ayse",
            "ayse@localhost",
            "ayşe@example.com",
            "\"a b\"@example.com",
            "a@example.com\r\nBcc: b@example.com",
        ] {
            assert!(parse_email_address(text).is_err(), "accepted {text:?}");
        }
    }
}
