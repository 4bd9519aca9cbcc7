use std::net::IpAddr;

use axum::http::HeaderMap;
use ipnet::IpNet;

/// Follows `X-Forwarded-For` from the right for as long as the hop that wrote it is trusted.
/// Entries further left are the client's own claims.
pub fn resolve_client_address(
    peer_address: IpAddr,
    headers: &HeaderMap,
    trusted_proxies: &[IpNet],
) -> IpAddr {
    let mut forwarded_entries = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.as_bytes().split(|byte| *byte == b','))
        .rev();
    let mut address = peer_address.to_canonical();
    while trusted_proxies
        .iter()
        .any(|network| network.contains(&address))
        && let Some(previous_hop) = forwarded_entries.next().and_then(parse_address)
    {
        address = previous_hop.to_canonical();
    }
    address
}

fn parse_address(entry: &[u8]) -> Option<IpAddr> {
    str::from_utf8(entry).ok()?.trim().parse().ok()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn resolve_behind_proxy(peer_address: &str, forwarded_for: &str) -> String {
        let mut headers = HeaderMap::new();
        headers.insert("x-forwarded-for", forwarded_for.parse().unwrap());
        let trusted_proxies = ["10.0.0.0/8".parse().unwrap()];
        resolve_client_address(peer_address.parse().unwrap(), &headers, &trusted_proxies)
            .to_string()
    }

    #[test]
    fn ignores_header_from_untrusted_peer() {
        assert_eq!(resolve_behind_proxy("192.0.2.1", "192.0.2.2"), "192.0.2.1");
    }

    #[test]
    fn ignores_entries_that_the_client_wrote() {
        let address = resolve_behind_proxy("10.0.0.1", "192.0.2.9, 192.0.2.2, 10.0.0.2");

        assert_eq!(address, "192.0.2.2");
    }

    #[test]
    fn falls_back_to_proxy_for_malformed_entry() {
        assert_eq!(
            resolve_behind_proxy("10.0.0.1", "192.0.2.9, junk"),
            "10.0.0.1"
        );
    }
}
