//! Parses numbers and dates in Turkish and international notation.

use anyhow::{Context, Result, bail, ensure};
use chrono::{Datelike, NaiveDate};
use rust_decimal::Decimal;
use rust_decimal::prelude::ToPrimitive;

const DECIMAL_SEPARATORS: [char; 2] = ['.', ','];
const GROUP_SEPARATORS: [char; 5] = ['.', ',', ' ', '\u{a0}', '\u{202f}'];
const CURRENCY_SYMBOLS: [&str; 3] = ["₺", "TL", "TRY"];
const DATE_FORMATS: [&str; 3] = ["%Y-%m-%d", "%Y/%m/%d", "%d.%m.%Y"];

/// Parses `42,5`, `42.5` or `1.234,56`. Rejects `1.234`, which has two readings.
pub fn parse_decimal(text: &str) -> Result<Decimal> {
    let number = strip_currency(text);
    reject_exponent(number)?;
    match (parse_grouped_digits(number), parse_fraction(number)) {
        (Some(integer), Some(fraction)) => bail!(
            "{text:?} is ambiguous: write {integer} without a separator, or {} with at most two decimals",
            fraction.normalize()
        ),
        (Some(value), None) | (None, Some(value)) => Ok(value),
        (None, None) => bail!("{text:?} is not a non-negative number such as 42,5 or 42.5"),
    }
}

/// Parses `1500000`, `1.500.000`, `12 500` or `1.500.000,00`.
pub fn parse_integer(text: &str) -> Result<i32> {
    let number = strip_currency(text);
    reject_exponent(number)?;
    let value = parse_grouped_digits(number)
        .or_else(|| parse_fraction(number))
        .filter(Decimal::is_integer)
        .with_context(|| format!("{text:?} is not a non-negative whole number"))?;
    value
        .to_i32()
        .with_context(|| format!("{text:?} is too large"))
}

/// Parses `2026-12-31` or `31.12.2026`, ignoring a time of day after it.
pub fn parse_date(text: &str) -> Result<NaiveDate> {
    let date = DATE_FORMATS
        .iter()
        .filter_map(|format| NaiveDate::parse_and_remainder(text, format).ok())
        .find(|(_, time)| time.is_empty() || time.starts_with([' ', 'T']))
        .map(|(date, _)| date)
        .with_context(|| format!("{text:?} is not a date such as 2026-12-31 or 31.12.2026"))?;
    ensure!(
        (2000..2100).contains(&date.year()),
        "{text:?} needs a four-digit year from 2000 to 2099"
    );
    Ok(date)
}

fn strip_currency(text: &str) -> &str {
    CURRENCY_SYMBOLS
        .iter()
        .find_map(|symbol| text.strip_prefix(symbol).or(text.strip_suffix(symbol)))
        .unwrap_or(text)
        .trim()
}

/// A spreadsheet saves the rounded figure that it displays, so `2.5E+06` may stand for 2,549,000.
fn reject_exponent(number: &str) -> Result<()> {
    ensure!(
        !number.contains("E+") && !number.contains("E-"),
        "{number:?} is in scientific notation, which may be rounded; format the column as a number"
    );
    Ok(())
}

fn is_digits(text: &str) -> bool {
    !text.is_empty() && text.bytes().all(|byte| byte.is_ascii_digit())
}

/// Reads `text` as an integer, either plain or in groups of three digits.
fn parse_grouped_digits(text: &str) -> Option<Decimal> {
    let Some(separator) = text.chars().find(|c| GROUP_SEPARATORS.contains(c)) else {
        return is_digits(text).then(|| text.parse().ok())?;
    };
    let groups: Vec<&str> = text.split(separator).collect();
    let is_valid = groups.iter().all(|group| is_digits(group))
        && groups[0].len() <= 3
        && !groups[0].starts_with('0')
        && groups[1..].iter().all(|group| group.len() == 3);
    is_valid.then(|| groups.concat().parse().ok())?
}

/// Reads the last point or comma in `text` as the decimal separator.
fn parse_fraction(text: &str) -> Option<Decimal> {
    let separator = text.chars().rfind(|c| DECIMAL_SEPARATORS.contains(c))?;
    let (integer, fraction) = text.split_once(separator)?;
    let integer = parse_grouped_digits(integer)?;
    is_digits(fraction).then(|| format!("{integer}.{fraction}").parse().ok())?
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn parses_decimal_notations() {
        let cases = [
            ("42,5", "42.5"),
            ("42.5", "42.5"),
            ("1.234,56", "1234.56"),
            ("₺9,99", "9.99"),
        ];
        for (text, expected) in cases {
            assert_eq!(parse_decimal(text).unwrap().to_string(), expected);
        }
    }

    #[test]
    fn rejects_ambiguous_decimal() {
        assert!(
            parse_decimal("1.234")
                .unwrap_err()
                .to_string()
                .contains("ambiguous")
        );
    }

    #[test]
    fn rejects_malformed_decimals() {
        for text in ["1,2,3", "1.23.456", "-5", "1e3", "NaN", ",", "12 5"] {
            assert!(parse_decimal(text).is_err(), "{text}");
        }
    }

    #[test]
    fn names_scientific_notation_as_cause() {
        let error = parse_integer("2,5E+06").unwrap_err();

        assert!(error.to_string().contains("scientific notation"));
    }

    #[test]
    fn parses_integer_notations() {
        for text in [
            "1500000",
            "1.500.000",
            "1 500 000",
            "1,500,000",
            "1.500.000,00 TL",
        ] {
            assert_eq!(parse_integer(text).unwrap(), 1_500_000, "{text}");
        }
    }

    #[test]
    fn rejects_fractional_integer() {
        assert!(parse_integer("12,5").is_err());
    }

    #[test]
    fn parses_date_notations() {
        for text in ["2027-02-01", "2027/02/01", "01.02.2027", "1.2.2027 00:00"] {
            assert_eq!(parse_date(text).unwrap().to_string(), "2027-02-01");
        }
    }

    #[test]
    fn rejects_ambiguous_and_invalid_dates() {
        for text in ["01/02/2027", "01.02.27", "31.02.2027", "2027-02-011"] {
            assert!(parse_date(text).is_err(), "{text}");
        }
    }
}
